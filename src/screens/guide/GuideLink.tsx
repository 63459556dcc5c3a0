import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import type { GuideName } from '../../core/guides';
import type { Navigation } from '../../navigation/routes';

export function GuideLink({ guide }: { guide: GuideName }) {
  const navigation = useNavigation<Navigation>();
  return (
    <Button
      label="Watch the guide"
      icon="play-circle-outline"
      kind="plain"
      onPress={() => navigation.navigate('Guide', { guide })}
    />
  );
}
