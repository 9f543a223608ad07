/** The longest lifetime that the S3 protocol allows a signed URL. */
export const EXPORT_LIFETIME_DAYS = 7;
