import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { failedAs } from '../../core/cloud/errors';
import { useCloudConnection } from '../../hooks/cloud/useCloudConnection';
import type { FolderListing } from '../../hooks/cloud/useCloudFolder';
import { colors } from '../../theme';
import type { CloudId } from '../../types/cloud';

/** Shown in place of a folder that is still loading or could not be read. */
export function ListingState({ id, listing }: { id: CloudId; listing: FolderListing }) {
  const { connect } = useCloudConnection(id);
  const { error, isFetching, refetch } = listing;
  if (!error || isFetching) {
    return (
      <View className="min-h-[124px] grow items-center justify-center">
        <ActivityIndicator
          size="large"
          color={colors.accent}
          accessible
          accessibilityLabel="Reading the folder"
        />
      </View>
    );
  }
  return (
    <Callout tone="trouble" text={error.message}>
      {failedAs(error, 'refused') ? (
        <Button label="Reconnect" onPress={() => connect().then(() => refetch())} />
      ) : (
        <Button label="Try again" onPress={refetch} />
      )}
    </Callout>
  );
}
