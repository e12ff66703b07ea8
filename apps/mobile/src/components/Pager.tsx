import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { FocusScopeContext } from '@/hooks/useFocusScope';
import { sameWords } from '@/i18n/quantities';
import { Button } from './Button';
import { choiceProps } from './choice';

/** Few enough to swipe through, and to draw whole, so that a screen reader can reach each. */
const ROWS = 20;

export const pageOf = (row: number) => Math.floor(Math.max(0, row) / ROWS);

/** The first row of a page, and the one after its last. */
export const rowsOf = (page: number, total: number) => [page * ROWS, Math.min(total, (page + 1) * ROWS)] as const;

/**
 * Chooses which part of a long list is shown, so that its far end is a press or two away. It comes after the rows, so
 * after a choice from its menu it leaves the focus to the row with `autoFocus`.
 */
export function Pager({ total, page, onChange }: { total: number; page: number; onChange(page: number): void }) {
  const { t } = useTranslation();
  const scope = useContext(FocusScopeContext);
  if (total <= ROWS) return null;
  function describe(each: number) {
    const [first, last] = rowsOf(each, total);
    return sameWords(t('common.range', { first: first + 1, last, total }));
  }
  const values = Array.from({ length: pageOf(total - 1) + 1 }, (_, each) => each);
  const onPicked = () => scope?.forgetPress();
  return (
    <Button
      {...choiceProps({ label: t('common.showing'), values, current: page, describe, onChange, onPicked })}
      hint={t('common.showingHint')}
      text={describe(page).shown}
      icon="swap-vertical"
      maxScale={2}
    />
  );
}
