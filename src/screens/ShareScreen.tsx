import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { Txt } from '../components/Txt';
import type { ShareBundle } from '../core/share/bundle';
import { toCode } from '../core/share/qr';
import { useServices, useTable } from '../hooks/useServices';
import type { ScreenProps } from '../navigation/routes';
import { messageOf } from '../utils/errors';
import { CodeOverlay } from './share/CodeOverlay';
import { LinkCard } from './share/LinkCard';
import { NearbyCard } from './share/NearbyCard';
import { NoNearbyCard, PathCard } from './share/PathCard';
import { Summary } from './share/Summary';

function Paths({ bundle }: { bundle: ShareBundle }) {
  const { nearby } = useServices().share;
  const code = useMemo(() => toCode(bundle), [bundle]);
  const [codeShown, setCodeShown] = useState(false);
  const codeButton = (label: string) =>
    code !== null && <Button label={label} onPress={() => setCodeShown(true)} />;
  return (
    <View className="gap-2">
      <LinkCard bundle={bundle} />
      <PathCard
        path="QR code"
        hint={
          code === null
            ? 'This playlist is too big for a QR code. Use a link or nearby instead.'
            : 'Face to face. Neither device needs internet.'
        }
      >
        {codeButton('Show QR code')}
      </PathCard>
      {nearby ? (
        <NearbyCard nearby={nearby} bundle={bundle} fallback={codeButton('Use QR instead')} />
      ) : (
        <NoNearbyCard />
      )}
      {code !== null && codeShown && (
        <CodeOverlay name={bundle.playlist.name} code={code} onClose={() => setCodeShown(false)} />
      )}
    </View>
  );
}

export function ShareScreen({ navigation, route }: ScreenProps<'Share'>) {
  const { share } = useServices();
  const { playlistId } = route.params;
  const playlist = useTable('playlists').get(playlistId);
  const { bundle, problem } = useMemo(() => {
    try {
      return { bundle: share.bundleOf(playlistId) };
    } catch (error) {
      return { problem: messageOf(error) };
    }
  }, [share, playlistId]);

  return (
    <Page title="Share" onBack={navigation.goBack} fixed={!bundle}>
      {bundle ? (
        <>
          {playlist && <Summary playlist={playlist} />}
          <Paths bundle={bundle} />
          <Txt look="detail">
            Titles, breaks, trims, tempo, intervals and equipment are shared. Your music, cues and notes stay
            with you.
          </Txt>
        </>
      ) : (
        <EmptyState icon="playlist-remove" title="Nothing to share" text={problem} />
      )}
    </Page>
  );
}
