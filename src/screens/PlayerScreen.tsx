import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page } from '../components/Page';
import { isRunning } from '../core/class/snapshot';
import { useClass } from '../hooks/useClass';
import { useCuedClass } from '../hooks/useCuedClass';
import { useTable } from '../hooks/useServices';
import type { ScreenProps } from '../navigation/routes';
import { colors } from '../theme';
import { ClassBar } from './player/ClassBar';
import { CannotPlay, ClassOver } from './player/NothingToPlay';
import { Studio } from './player/Studio';

export function PlayerScreen({ navigation, route }: ScreenProps<'Player'>) {
  const playlistId = route.params?.playlistId;
  const { busy, failure, retry } = useCuedClass(route.params);
  const { bottom } = useSafeAreaInsets();
  const snapshot = useClass();
  const playlist = useTable('playlists').get(playlistId ?? '');

  const isOn = busy ? isRunning(snapshot) : snapshot?.state !== 'ended';
  if (snapshot && isOn && !failure) return <Studio snapshot={snapshot} />;

  const title = busy || failure ? playlist?.name : snapshot?.playlistName;
  return (
    <View className="flex-1" style={{ paddingBottom: bottom }}>
      <Page title={title ?? 'Player'} onBack={navigation.goBack} fixed>
        {busy && (
          <ActivityIndicator
            accessible
            accessibilityLabel="Getting the class ready"
            color={colors.accent}
            className="flex-1"
          />
        )}
        {failure && <CannotPlay failure={failure} playlistId={playlistId} onRetry={retry} />}
        {!busy && !failure && <ClassOver snapshot={snapshot} />}
      </Page>
      <ClassBar />
    </View>
  );
}
