import { useState } from 'react';
import { useSelector } from 'react-redux';
import { parseQuickAdd } from '../../../functions/domain/parseQuickAdd';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { selectNow } from '../../store/device/deviceSlice';
import { shiftRanges } from './shiftRanges';

/** Holds the typed text and parses it, reading only the phrases whose kind is in `matchKinds`. */
export function useQuickAddText(matchKinds) {
  const { locale } = useTranslation();
  const { timeZone } = useDateFormat();
  const now = useSelector(selectNow);
  const [{ text, ignoredRanges }, setInput] = useState({ text: '', ignoredRanges: [] });

  const parseText = (ranges) =>
    parseQuickAdd(text, { now, timeZone, locale, ignoredRanges: ranges });
  const fullResult = parseText(ignoredRanges);
  const unusedMatches = fullResult.matches.filter((match) => !matchKinds.includes(match.kind));

  return {
    text,
    parsed: unusedMatches.length > 0 ? parseText([...ignoredRanges, ...unusedMatches]) : fullResult,
    changeText: (newText) =>
      setInput({ text: newText, ignoredRanges: shiftRanges(ignoredRanges, text, newText) }),
    ignoreMatches: (matches) => setInput({ text, ignoredRanges: [...ignoredRanges, ...matches] }),
  };
}
