import { LINK_DAYS } from './links';

/** Shown in the app and on the share server, whose page is the address that the stores ask for. */
export const PRIVACY_POLICY = [
  {
    heading: 'In short',
    text: 'EightAhead has no accounts, ads or tracking. We do not know who you are, and we sell nothing about you. Our server gets only the playlists that you share by link, and error reports if you turn them on.',
  },
  {
    heading: 'On your device',
    text: 'Your music, videos, playlists and notes are kept on your device, and deleting the app deletes them. Your phone’s own backup, if it is on, holds your playlists and notes, and on an iPhone or iPad your music too.',
  },
  {
    heading: 'Your own cloud',
    text: 'If you connect a cloud service, the app talks to it directly. It lists the folders that you open, reads the files that you choose, and keeps your playlists, notes, progress and the classes that you taught in a sync folder. None of this passes through us or is used for anything else, and your sign-in stays on your device. To stop, disconnect the service in Settings and delete the folder.',
  },
  {
    heading: 'Sharing',
    text: `A link stores a playlist’s name, titles, artists, equipment and playing settings on our server, never audio or personal notes. Anyone with the link can read it, and it is deleted after ${LINK_DAYS} days. A QR code or a nearby transfer goes straight to the other device.`,
  },
  {
    heading: 'Diagnostics',
    text: `These are off unless you turn them on. A report holds the kind of error, its place in the code, your platform and the app’s version, never titles, paths or identifiers. It is deleted after ${LINK_DAYS} days.`,
  },
  {
    heading: 'Your internet address',
    text: 'Our server sees it while it answers you, and uses it only to limit how much one caller can send. It is not logged or stored.',
  },
  {
    heading: 'Camera and local network',
    text: 'The camera is used only to read a QR code, on your device, and no picture is kept. The local network is used only while you send or receive a playlist nearby.',
  },
  {
    heading: 'Questions',
    text: 'To ask about this policy, or to have a link deleted sooner, use the support contact on the app’s store page.',
  },
];
