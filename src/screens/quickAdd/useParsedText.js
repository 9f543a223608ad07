import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { selectNow } from '../../store/device/deviceSlice';
import { shiftRanges } from './shiftRanges';

/** Returns `ignoredRanges` with every other phrase of `text`. Ignoring one date lets the next be read. */
function listAllRanges(text, parseText, options, ignoredRanges = []) {
  const { matches } = parseText(text, { ...options, ignoredRanges });
  return matches.length > 0
    ? listAllRanges(text, parseText, options, [...ignoredRanges, ...matches])
    : ignoredRanges;
}

/**
 * Parses `text` as it is typed, with `parseText` and its `matchKinds`; see `parseQuickAdd`. The
 * phrases of the initial text, and those passed to `ignoreMatches`, stay as text.
 */
export function useParsedText(text, parseText, matchKinds) {
  const { locale } = useTranslation();
  const { timeZone } = useDateFormat();
  const now = useSelector(selectNow);
  const options = { now, timeZone, locale, matchKinds };
  const [input, setInput] = useState(() => ({
    text,
    ignoredRanges: listAllRanges(text, parseText, options),
  }));
  const isChanged = input.text !== text;
  const ignoredRanges = isChanged
    ? shiftRanges(input.ignoredRanges, input.text, text)
    : input.ignoredRanges;
  if (isChanged) setInput({ text, ignoredRanges });

  return {
    parsed: parseText(text, { ...options, ignoredRanges }),
    ignoreMatches: (matches) => setInput({ text, ignoredRanges: [...ignoredRanges, ...matches] }),
    ignoreAllMatches: () =>
      setInput({ text, ignoredRanges: listAllRanges(text, parseText, options, ignoredRanges) }),
  };
}
