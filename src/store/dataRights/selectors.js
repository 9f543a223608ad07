import { selectNow } from '../device/deviceSlice';
import { selectProfile } from '../session/selectors';

const NO_EXPORT = { status: 'none' };

/** The profile's `dataExport`, until its link expires. */
export function selectDataExport(state) {
  const dataExport = selectProfile(state)?.dataExport ?? NO_EXPORT;
  return Date.parse(dataExport.expiresAt) <= selectNow(state) ? NO_EXPORT : dataExport;
}
