import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import type { Navigation } from '../../navigation/routes';

const DESTINATIONS = [
  { route: 'Playlists', icon: 'playlist-music' },
  { route: 'Library', icon: 'music-box-multiple-outline' },
  { route: 'Learn', icon: 'school-outline' },
] as const satisfies { route: string; icon: IconName }[];

export function Destinations() {
  const navigation = useNavigation<Navigation>();
  return (
    <View className="flex-row gap-2">
      {DESTINATIONS.map(({ route, icon }) => (
        <Pressable
          key={route}
          role="button"
          aria-label={route}
          onPress={() => navigation.navigate(route)}
          className="min-h-[76px] flex-1 items-center justify-center gap-1 rounded-xl border border-hairline bg-panel active:bg-raised"
        >
          <Icon name={icon} size={26} color="accent" />
          <Txt look="custom" className="text-[15px] font-bold">
            {route}
          </Txt>
        </Pressable>
      ))}
    </View>
  );
}
