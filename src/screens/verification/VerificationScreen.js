import { useEffect, useState } from 'react';
import { useApp, useCatalogue, useContent } from '../../common/AppContext';
import { Button } from '../../common/components/Button';
import { EmptyState } from '../../common/components/EmptyState';
import { Screen } from '../../common/components/Screen';
import { TaskScreen } from '../../common/components/TaskScreen';
import { Caption } from '../../common/components/Text';
import { useConfirmMediaAccess } from '../../common/hooks/useConfirmMediaAccess';
import { useScanActions } from '../../common/hooks/useScanActions';
import { useSourcePicker } from '../../common/hooks/useSourcePicker';
import { layoutStyles } from '../../common/theme';
import { verifyCopy } from '../../scan/verification';
import { VerificationReport } from './VerificationReport';

export function VerificationScreen({ route }) {
  const { services, actions, strings } = useApp();
  const text = strings.verification;
  const catalogue = useCatalogue(route.params.catalogueId);
  const content = useContent(route.params.catalogueId);
  const confirmMediaAccess = useConfirmMediaAccess();
  const { computeHashes } = useScanActions(catalogue);
  const hasHashes = content.entries.some(entry => entry.sha256 !== null);
  const { pickSource } = useSourcePicker();
  // `request.source` is the picked directory, or null for the catalogue's own source.
  const [request, setRequest] = useState(null);
  const [verification, setVerification] = useState(null);

  async function pickCopy() {
    const source = await pickSource('directory');
    if (source !== null) {
      setRequest({ source });
    }
  }

  const pickedSource = request?.source;
  useEffect(() => {
    if (pickedSource) {
      return () => {
        actions.discardSource(pickedSource);
      };
    }
  }, [actions, pickedSource]);

  const performVerification = taskOptions =>
    verifyCopy({
      services,
      catalogue,
      content,
      source: pickedSource,
      confirmMediaAccess,
      ...taskOptions,
    });

  if (verification !== null) {
    return (
      <VerificationReport
        catalogue={catalogue}
        copyLabel={pickedSource?.label}
        verification={verification}
      />
    );
  }
  if (request !== null) {
    return (
      <TaskScreen
        text={text}
        getPhaseTitle={phase => text.phases[phase]}
        performTask={performVerification}
        onFinish={setVerification}
      />
    );
  }
  return (
    <Screen title={text.title} subtitle={catalogue.name}>
      <EmptyState badgeIcon="check-bold" tone="success" {...text.introduction}>
        <Button
          icon="folder-search-outline"
          label={text.pickCopy}
          onPress={pickCopy}
        />
        {hasHashes ? (
          <Button
            variant="secondary"
            icon="history"
            label={text.checkOwnSource}
            onPress={() => setRequest({ source: null })}
          />
        ) : (
          <Button
            variant="secondary"
            icon="pound"
            label={text.computeHashes}
            onPress={computeHashes}
          />
        )}
        <Caption style={layoutStyles.centeredText}>
          {hasHashes ? text.ownSourceNote : text.computeHashesNote}
        </Caption>
      </EmptyState>
    </Screen>
  );
}
