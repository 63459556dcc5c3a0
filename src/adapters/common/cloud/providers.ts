import type { Provider } from './account';
import { createDropboxStore } from './dropbox';
import { createGoogleDriveStore } from './googleDrive';
import { createOneDriveStore } from './oneDrive';

export const DROPBOX: Provider = {
  authorizeUrl: 'https://www.dropbox.com/oauth2/authorize',
  tokenUrl: 'https://api.dropboxapi.com/oauth2/token',
  scopes: ['files.metadata.read', 'files.content.read', 'files.content.write'],
  // Without the first, Dropbox issues no refresh token. Without the second, it returns the last account unasked.
  extraParams: { token_access_type: 'offline', force_reapprove: 'true' },
  createStore: (needs) =>
    createDropboxStore(needs, {
      api: 'https://api.dropboxapi.com/2',
      content: 'https://content.dropboxapi.com/2',
    }),
};

export const GOOGLE_DRIVE: Provider = {
  authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  // The first shows the user's own music, and the second lets the app write only files that it made.
  scopes: ['https://www.googleapis.com/auth/drive.readonly', 'https://www.googleapis.com/auth/drive.file'],
  grantsScopesApart: true,
  extraParams: { prompt: 'select_account' },
  createStore: (needs) =>
    createGoogleDriveStore(needs, {
      api: 'https://www.googleapis.com/drive/v3',
      upload: 'https://www.googleapis.com/upload/drive/v3',
    }),
};

export const ONE_DRIVE: Provider = {
  authorizeUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/authorize',
  tokenUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/token',
  // The second opens the folders that others have shared.
  scopes: ['Files.ReadWrite', 'Files.Read.All', 'offline_access'],
  extraParams: { prompt: 'select_account' },
  createStore: (needs) => createOneDriveStore(needs, { api: 'https://graph.microsoft.com/v1.0' }),
};
