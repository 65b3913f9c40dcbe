// The versions of EXAMPLE_MASTER besides its featured ones. As on Discogs, many differ only in their runouts.

import { defineFormat, definePressing, defineRunouts, LP, REISSUED_CD, REISSUED_LP } from './featured-albums.js'

const ORIGINAL_LABEL = ['Still Air', 'AIR 004']
const REPRESSED_LP = defineFormat('Vinyl', 'LP, Album, Repress')
const CASSETTE = defineFormat('Cassette', 'Album')
const NO_RUNOUT = null

function listRunouts ({ template, format }) {
  if (template === NO_RUNOUT) return []
  return format.name === 'Vinyl' ? defineRunouts(template) : [template]
}

/** Returns one version for each of `runoutTemplates`. */
function defineEdition ([year, country, label, format, ...runoutTemplates]) {
  const pressing = definePressing(year, country, label, format)
  return runoutTemplates.map(template => ({ ...pressing, runouts: listRunouts({ template, format }) }))
}

export const FURTHER_VERSIONS = [
  [1979, 'UK', ORIGINAL_LABEL, LP, 'AIR 004 #-2 ORB', 'AIR 004 #-2 ▽420', 'AIR 004 #//4 QP 1 1 7', NO_RUNOUT],
  [1979, 'UK', ORIGINAL_LABEL, { ...LP, text: 'Textured Sleeve' }, 'AIR 004 #-1 ORB ▽418', 'AIR 004 #-2 ORB ▽418'],
  [1979, 'UK', ORIGINAL_LABEL, defineFormat('Vinyl', 'LP, Album, Test Pressing, White Label'), 'AIR 004 #-1 TP'],
  [1979, 'UK', ['Still Air', 'AIRC 004'], CASSETTE, NO_RUNOUT],
  [1979, 'Germany', ['Nullpunkt', '2310 704'], LP, '2310 704 S# ℗1979 320', '2310 704 S# ℗1979 320 2 Altmark'],
  [1979, 'France', ['Disques Hirondelle', 'DH 30104'], LP, 'DH 30104 # 1 MPR', NO_RUNOUT],
  [1980, 'US', ['Big Acre', 'BA 7311'], LP, 'BA-7311-# RKM MF-1', 'BA-7311-#-RE1 RKM △24880', 'BA 7311 # 1C JT'],
  [1980, 'US', ['Big Acre', 'BA 7311'], defineFormat('Vinyl', 'LP, Album, Promo'), 'BA-7311-# RKM DJ'],
  [1980, 'US', ['Big Acre', 'BAC 7311'], CASSETTE, NO_RUNOUT],
  [1980, 'Canada', ['Big Acre', 'XBA 7311'], LP, 'XBA-7311-# TY CR'],
  [1980, 'Italy', ['Aurora', 'AUR 6044'], LP, 'AUR 6044-# 14.3.80'],
  [1980, 'Netherlands', ['Still Air', '2310 704'], LP, '2310 704 # 670 03', '2310 704 #//2 670'],
  [1980, 'Australia', ['Still Air', 'L 37104'], LP, 'SMX 53710 # HTM'],
  [1982, 'UK', ORIGINAL_LABEL, REPRESSED_LP, 'AIR 004 #-5 HTM', 'AIR 004 #-5 HTM ▽512', 'AIR 004 #-6 HTM QP'],
  [1982, 'Ireland', ORIGINAL_LABEL, REISSUED_LP, 'AIR-004-#2 CP'],
  [1983, 'Japan', ['Nagisa', 'NGS 1809'], REISSUED_LP, 'NGS-1809-# 122 〄'],
  [1984, 'Greece', ['Still Air', '2310 704'], REISSUED_LP, NO_RUNOUT],
  [1987, 'UK', ['Still Air', 'AIRM 4'], REISSUED_LP, 'AIRM 4 #1 TANYARD', 'AIRM 4 #2 TANYARD DMM'],
  [1987, 'UK', ['Still Air', 'AIRCD 004'], REISSUED_CD, 'AIRCD004 01 QUAYSIDE', 'AIRCD004 02 % QUAYSIDE'],
  [1988, 'Japan', ['Nagisa', 'NGCD-3204'], REISSUED_CD, 'NGCD-3204-1E V'],
  [1990, 'US', ['Big Acre', 'BACD 7311'], REISSUED_CD, 'BACD7311 M1S4', NO_RUNOUT],
  [1996, 'Russia', ['Волна', 'ВЛ 96-041'], defineFormat('CD', 'Album, Unofficial Release'), NO_RUNOUT],
  [2004, 'Japan', ['Nagisa', 'NGCP-6804'], { ...REISSUED_CD, text: 'Paper Sleeve' }, 'NGCP-6804 MT A01'],
  [2009, 'Europe', ['Littoral Editions', 'LE-042'], { ...REISSUED_LP, text: '180 Gram' }, 'LE-042 # 88213 1A'],
  [2014, 'Europe', ['Littoral Editions', 'LE-042'], { ...REISSUED_LP, text: 'White' }, 'LE-042 # 88213 2A'],
  [2019, 'Europe', ['Still Air', 'AIR-004HS'], { ...REISSUED_LP, text: 'Half-Speed' }, 'AIR-004HS-# TY ½ SPEED'],
  [0, 'UK', ORIGINAL_LABEL, REISSUED_LP, 'AIR 004 #-7', NO_RUNOUT],
  [0, 'Portugal', ['Still Air', 'SA 1004'], REISSUED_LP, 'SA 1004 #']
].flatMap(defineEdition)
