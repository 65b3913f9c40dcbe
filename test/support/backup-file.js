// A backup of format version 1, of the user with the id 1: three days of values, and targets for releases 3 and 4.

import { readFileSync } from 'node:fs'

export const BACKUP_TEXT = readFileSync(new URL('../fixtures/backup-1.json', import.meta.url), 'utf8')
