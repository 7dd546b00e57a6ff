// The folders whose files mean nothing without the database's records.
export const LIBRARY_FOLDER = "library";
export const TRANSFERS_FOLDER = "transfers";
