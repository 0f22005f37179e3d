import { useEffect, useRef, useState } from 'react';
import { isValidName, truncateName } from '../../catalogue/catalogueName';
import { FILE_KINDS, KIND_LABELS } from '../../catalogue/kinds';
import { useApp } from '../../common/AppContext';
import { Button, TextButton } from '../../common/components/Button';
import { Card, Section } from '../../common/components/Card';
import { SOURCE_ICONS } from '../../common/components/CatalogueSheet';
import { ChoiceChips } from '../../common/components/Chip';
import {
  HashesSwitch,
  PresetChips,
} from '../../common/components/ColumnOptions';
import { ListRow, SwitchRow } from '../../common/components/ListRow';
import { NameField } from '../../common/components/NameField';
import { Notice } from '../../common/components/Notice';
import { Screen, ScrollBody } from '../../common/components/Screen';
import { Text } from '../../common/components/Text';
import { KindIcon } from '../../common/components/Thumbnail';
import { useRunAction } from '../../common/components/Toast';
import { useSourcePicker } from '../../common/hooks/useSourcePicker';
import { KIND_ICONS } from '../../common/theme';

const PREVIEWED_NAME_COUNT = 5;

function describeSource(source, isDropped, strings) {
  if (source.type === 'directory') {
    return {
      title: source.name,
      detail: source.label,
      label: source.label,
      defaultName: truncateName(source.name),
    };
  }
  const label =
    strings.newCatalogue.sourceLabels[isDropped ? 'dropped' : source.type];
  return {
    title: strings.newCatalogue.formatPickCount(
      source.type,
      source.files.length,
    ),
    detail: source.files
      .slice(0, PREVIEWED_NAME_COUNT)
      .map(file => file.name)
      .join(', '),
    label,
    defaultName: label,
  };
}

function SourceNotices({ source }) {
  const { strings } = useApp();
  return (
    <>
      {source.omittedCount > 0 && (
        <Notice
          message={strings.photoAccess.formatOmitted(source.omittedCount)}
        />
      )}
      {source.files?.some(file => file.isAccessTemporary) && (
        <Notice tone="info" message={strings.newCatalogue.temporaryAccess} />
      )}
    </>
  );
}

export function NewCatalogueScreen({ navigation, route }) {
  const { source, isDropped } = route.params;
  const { actions, strings } = useApp();
  const { pickSource } = useSourcePicker();
  const runAction = useRunAction();
  const description = describeSource(source, isDropped, strings);
  const [typedName, setTypedName] = useState(null);
  const [includeSubdirectories, setIncludeSubdirectories] = useState(false);
  const [kindFilter, setKindFilter] = useState('all');
  const [preset, setPreset] = useState(
    source.type === 'photos' ? 'photo' : 'basic',
  );
  const [hashesChoice, setHashesChoice] = useState(null);
  const includeHashes = hashesChoice ?? preset === 'checksums';
  const name = typedName ?? description.defaultName;
  const isCreatedRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!isCreatedRef.current) {
          runAction(() => actions.discardSource(source));
        }
      }),
    [navigation, actions, runAction, source],
  );

  async function changeSource() {
    const newSource = await pickSource(source.type);
    if (newSource !== null) {
      navigation.setParams({ source: newSource, isDropped: false });
      await runAction(() =>
        actions.discardSource(source, { replacement: newSource }),
      );
    }
  }

  function selectPreset(newPreset) {
    setPreset(newPreset);
    if (newPreset === 'checksums' && hashesChoice === false) {
      setHashesChoice(null);
    }
  }

  function startScan() {
    if (isCreatedRef.current) {
      return;
    }
    runAction(() => {
      const catalogue = actions.createCatalogue({
        source,
        sourceLabel: description.label,
        name: name.trim(),
        includeSubdirectories,
        kindFilter,
        preset,
        includeHashes,
      });
      isCreatedRef.current = true;
      navigation.replace('Scanning', {
        catalogueId: catalogue.id,
        mode: 'continue',
      });
    });
  }

  const kindOptions = [
    { value: 'all', label: strings.common.all },
    ...FILE_KINDS.map(kind => ({
      value: kind,
      label: KIND_LABELS[kind],
      icon: KIND_ICONS[kind],
    })),
  ];
  const canScan = isValidName(name) && source.files?.length !== 0;

  return (
    <Screen
      title={strings.newCatalogue.title}
      footer={
        <Button
          icon="magnify-scan"
          label={strings.newCatalogue.scan}
          disabled={!canScan}
          onPress={startScan}
        />
      }
    >
      <ScrollBody>
        <Card>
          <ListRow
            leading={
              <KindIcon
                kind="directory"
                icon={SOURCE_ICONS[source.type]}
                size={44}
              />
            }
            title={
              <Text variant="subheading" numberOfLines={2}>
                {description.title}
              </Text>
            }
            detail={description.detail}
            detailLineCount={2}
            trailing={
              <TextButton
                label={strings.newCatalogue.change}
                onPress={changeSource}
              />
            }
          />
          {source.type === 'directory' && (
            <SwitchRow
              title={strings.newCatalogue.includeSubdirectories}
              value={includeSubdirectories}
              onValueChange={setIncludeSubdirectories}
            />
          )}
        </Card>
        <SourceNotices source={source} />
        <NameField value={name} onChangeText={setTypedName} />
        <Section title={strings.newCatalogue.kindOfFile}>
          <ChoiceChips
            label={strings.newCatalogue.kindOfFile}
            options={kindOptions}
            value={kindFilter}
            onChange={setKindFilter}
          />
        </Section>
        <Section title={strings.columns.title}>
          <PresetChips value={preset} onChange={selectPreset} />
          <HashesSwitch value={includeHashes} onValueChange={setHashesChoice} />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
