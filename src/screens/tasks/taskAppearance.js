/** `color` is a key of the theme's colours, and `tone` one of its tones. */
export const STATUS_APPEARANCE = {
  backlog: { icon: 'tray-full', color: 'outline', tone: 'neutral' },
  todo: { icon: 'circle-outline', color: 'primary', tone: 'primary' },
  in_progress: { icon: 'circle-half-full', color: 'warning', tone: 'warning' },
  review: { icon: 'eye-outline', color: 'assistant', tone: 'assistant' },
  done: { icon: 'check-circle', color: 'success', tone: 'success' },
};

export const PRIORITY_APPEARANCE = {
  low: { icon: 'flag-outline', color: 'outline', tone: 'neutral' },
  medium: { icon: 'flag-outline', color: 'outline', tone: 'primary' },
  high: { icon: 'flag', color: 'warning', tone: 'warning' },
  urgent: { icon: 'flag', color: 'error', tone: 'error' },
};

export const DUE_LIST_APPEARANCE = {
  today: { icon: 'calendar-today', color: 'primary' },
  upcoming: { icon: 'calendar-arrow-right', color: 'success' },
  overdue: { icon: 'alert-circle-outline', color: 'error' },
};
