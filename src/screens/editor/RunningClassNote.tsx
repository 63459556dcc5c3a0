import { useStore } from 'zustand';
import { Callout } from '../../components/Callout';
import { useServices, useTable } from '../../hooks/useServices';

/** Shows while this playlist, or a format of it, is being taught or can be resumed. */
export function RunningClassNote({ playlistId }: { playlistId: string }) {
  const { running, resumeOffer } = useServices().liveClass;
  const runningId = useStore(running, (plan) => plan?.playlistId);
  const offer = useStore(resumeOffer);
  const taught = useTable('playlists').get(runningId ?? offer?.plan.playlistId ?? '');
  if (taught?.id !== playlistId && taught?.parentId !== playlistId) return null;
  return (
    <Callout text="Today’s class has begun and stays unchanged. Your edits apply from the next one. Only cues show at once." />
  );
}
