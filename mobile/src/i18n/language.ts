export type Language = 'en' | 'ja';

/** A collection, problem or column with its text in `language`, wherever it has a translation. */
export function localize<Row extends { translations: { ja?: object } }>(
  row: Row,
  language: Language,
): Row {
  return language === 'ja' ? { ...row, ...row.translations.ja } : row;
}
