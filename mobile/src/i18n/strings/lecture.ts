import type { Translated } from '../translated';

export const en = {};

export const ja: Translated<typeof en> = {};
