export const getPersonName = (t, { isDeleted, name, email }) =>
  isDeleted ? t('meetings.deletedUser') : name?.trim() || email;
