import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Txt } from '../../components/Txt';
import type { ShareBundle } from '../../core/share/bundle';
import { LINK_DAYS } from '../../core/share/links';
import { useCall } from '../../hooks/share/useCall';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../hooks/useServices';
import { UserError } from '../../utils/errors';
import { PathCard } from './PathCard';
import { Failure } from './Status';

function CreatedLink({ url }: { url: string }) {
  const {
    notify,
    share: { openShareSheet },
  } = useServices();
  const attempt = useAttempt();
  const copy = () =>
    attempt('The link was not copied', async () => {
      if (!(await setStringAsync(url))) throw new UserError('Select it and copy it by hand.');
      notify({ tone: 'success', title: 'Link copied' });
    });
  return (
    <>
      <View className="rounded-[10px] bg-control p-3">
        <Txt selectable>{url}</Txt>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Copy link"
          icon="content-copy"
          kind={openShareSheet ? 'outlined' : 'filled'}
          className="grow"
          onPress={copy}
        />
        {openShareSheet && (
          <Button
            label="Send link"
            icon="share-variant"
            kind="filled"
            className="grow"
            onPress={() => attempt('The link was not sent', () => openShareSheet(url))}
          />
        )}
      </View>
    </>
  );
}

function CreateLink({ create }: { create: () => Promise<string> }) {
  const { data: url, error, isPending, mutate } = useCall<string, void>(create);
  if (url) return <CreatedLink url={url} />;
  if (error) return <Failure error={error} onRetry={mutate} />;
  return <Button label="Create link" kind="filled" busy={isPending} onPress={mutate} />;
}

export function LinkCard({ bundle }: { bundle: ShareBundle }) {
  const { createLink } = useServices().share;
  if (!createLink)
    return <PathCard path="Link" hint="This build has no share server. Use QR or nearby instead." />;
  return (
    <PathCard path="Link" hint={`Opens for anyone who has it, for ${LINK_DAYS} days.`}>
      <CreateLink create={() => createLink(bundle)} />
    </PathCard>
  );
}
