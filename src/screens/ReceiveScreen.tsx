import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Page } from '../components/Page';
import { Txt } from '../components/Txt';
import { useReceiving } from '../hooks/share/useReceiving';
import type { ScreenProps } from '../navigation/routes';
import { ListenCard } from './receive/ListenCard';
import { PasteCard } from './receive/PasteCard';
import { Preview } from './receive/Preview';
import { ScanCard } from './receive/ScanCard';

export function ReceiveScreen({ navigation, route: { params } }: ScreenProps<'Receive'>) {
  const { offer, transferFailure, byCode, byLink, listening, decline } = useReceiving();
  const [focusRequests, setFocusRequests] = useState(0);

  const { open } = byLink;
  useEffect(() => {
    if (params?.link) open(params.link);
  }, [params, open]);

  function finish() {
    offer?.answer?.('accepted');
    const { routes, index } = navigation.getState();
    if (routes[index - 1].name === 'Playlists') navigation.goBack();
    else navigation.replace('Playlists');
  }

  if (offer)
    return <Preview key={offer.number} bundle={offer.bundle} onAccepted={finish} onDecline={decline} />;
  return (
    <Page title="Receive" onBack={navigation.goBack}>
      <View className="gap-2">
        <ScanCard opening={byCode} onUseLink={() => setFocusRequests(focusRequests + 1)} />
        <PasteCard opening={byLink} focusRequests={focusRequests} />
        <ListenCard listening={listening} failure={transferFailure} />
      </View>
      <Txt look="detail">You see the playlist first. Nothing is saved until you accept it.</Txt>
    </Page>
  );
}
