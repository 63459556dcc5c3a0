/** What a browser will do with the user's files. */
export interface StorageOutlook {
  /** What is needed, if it can store none. */
  lack?: string;
  /** Set if it may delete them unless the app is installed. Safari does so after a week without a visit. */
  risk?: 'safari' | 'low-disk';
}
