// The tsume collections that we publish, and what each asks of its problems.
import type { LocalizedText } from '@atamakin/models';
import type { CollectionHeading } from '../../../library/collection';
import { THEMES, type Theme } from '../analysis/themes';

export interface Brief {
  /** The file's base name. Ids are made from it, so it never changes. */
  name: string;
  heading: CollectionHeading;
  /** How many problems of each mate length. */
  counts: Record<number, number>;
  /** From -1, which favours easy problems, to 1, which favours hard ones. */
  leaning?: number;
  theme?: Theme;
}

function heading(sortOrder: number, en: string, ja: string): CollectionHeading {
  return {
    kind: 'tsume',
    origin: 'original',
    title: en,
    theme: null,
    premium: true,
    sortOrder,
    listed: true,
    translations: { ja: { title: ja } },
  };
}

function themed(sortOrder: number, title: LocalizedText, theme: LocalizedText): CollectionHeading {
  return {
    ...heading(sortOrder, title.en, title.ja),
    theme: theme.en,
    translations: { ja: { title: title.ja, theme: theme.ja } },
  };
}

function volume(length: number, number: number, leaning: number): Brief {
  return {
    name: `mate-in-${length}-vol-${number}`,
    heading: heading(
      length * 10 + number,
      `Mate in ${length}, Vol. ${number}`,
      `${length}手詰 第${number}集`,
    ),
    counts: { [length]: 300 },
    leaning,
  };
}

const THEMED_COUNTS = { 3: 45, 5: 55 };

export const CATALOGUE: Brief[] = [
  {
    name: 'starter-first-mates',
    heading: { ...heading(0, 'First mates', 'はじめての詰将棋'), premium: false },
    counts: { 1: 3 },
  },
  {
    name: 'starter-first-sacrifices',
    heading: { ...heading(1, 'First sacrifices', 'はじめての捨て駒'), premium: false },
    counts: { 3: 5 },
  },
  { name: 'mate-in-1', heading: heading(10, 'Mate in 1', '1手詰'), counts: { 1: 300 } },
  volume(3, 1, -1),
  volume(3, 2, 1),
  volume(5, 1, -1),
  volume(5, 2, 0),
  volume(5, 3, 1),
  { name: 'mate-in-7', heading: heading(70, 'Mate in 7', '7手詰'), counts: { 7: 300 } },
  {
    name: 'theme-gold',
    heading: themed(100, { en: 'Mates with the gold', ja: '金の詰将棋' }, { en: 'Gold', ja: '金' }),
    counts: THEMED_COUNTS,
    theme: THEMES.gold,
  },
  {
    name: 'theme-silver',
    heading: themed(
      110,
      { en: 'Mates with the silver', ja: '銀の詰将棋' },
      { en: 'Silver', ja: '銀' },
    ),
    counts: THEMED_COUNTS,
    theme: THEMES.silver,
  },
  {
    name: 'theme-knight-and-lance',
    heading: themed(
      120,
      { en: 'Mates with knight and lance', ja: '桂と香の詰将棋' },
      { en: 'Knight and lance', ja: '桂・香' },
    ),
    counts: THEMED_COUNTS,
    theme: THEMES.knightAndLance,
  },
  {
    name: 'theme-rook-and-dragon',
    heading: themed(
      130,
      { en: 'Mates with rook and dragon', ja: '飛車と龍の詰将棋' },
      { en: 'Rook and dragon', ja: '飛車・龍' },
    ),
    counts: THEMED_COUNTS,
    theme: THEMES.rook,
  },
  {
    name: 'theme-bishop-and-horse',
    heading: themed(
      140,
      { en: 'Mates with bishop and horse', ja: '角と馬の詰将棋' },
      { en: 'Bishop and horse', ja: '角・馬' },
    ),
    counts: THEMED_COUNTS,
    theme: THEMES.bishop,
  },
  {
    name: 'theme-discovered-check',
    heading: themed(
      150,
      { en: 'Discovered and double check', ja: '開き王手と両王手' },
      { en: 'Discovered check', ja: '開き王手' },
    ),
    counts: THEMED_COUNTS,
    theme: THEMES.discovery,
  },
  {
    name: 'theme-blocking-the-escape',
    heading: themed(
      160,
      { en: 'Blocking the escape', ja: '退路封鎖の詰将棋' },
      { en: 'Escape squares', ja: '退路封鎖' },
    ),
    counts: THEMED_COUNTS,
    theme: THEMES.escapeBlock,
  },
  {
    name: 'daily-beginner',
    heading: {
      ...heading(400, 'Daily Practice: Beginner', '今日の詰将棋 初級'),
      theme: 'beginner',
      listed: false,
    },
    counts: { 1: 120, 3: 280 },
    leaning: -1,
  },
  {
    name: 'daily-advanced',
    heading: {
      ...heading(410, 'Daily Practice: Advanced', '今日の詰将棋 上級'),
      theme: 'advanced',
      listed: false,
    },
    counts: { 5: 300, 7: 100 },
  },
];
