// How many covers are saved, and what the rest are waiting for.

import { useSelector } from 'react-redux'

import { selectCoverProgress } from '#core/images/selectors.js'

import { ProgressRow } from './progress-bar.jsx'
import { Note } from './section.jsx'

const PAUSE_MESSAGES = {
  diskLow: 'This phone is almost full. Free up some space to save the remaining covers.',
  cacheFull: 'The 1 GB for covers is almost used. The rest load when you look at them online.',
  cleared: 'Covers download again after the next sync.',
  offline: 'Covers continue when you are back online, on Wi-Fi.',
  metered: 'Covers continue on Wi-Fi. The ones you look at load now.',
  rateLimited: 'Discogs is limiting cover downloads. The app keeps trying while it is open.',
  failed: 'Some covers couldn’t be downloaded. The app tries again later, or when you tap Sync now.'
}

export function CoverProgress () {
  const { savedCount, totalCount, pauseReason } = useSelector(selectCoverProgress)
  return (
    <>
      <ProgressRow label='Covers' count={savedCount} totalCount={totalCount} />
      {pauseReason && <Note>{PAUSE_MESSAGES[pauseReason]}</Note>}
    </>
  )
}
