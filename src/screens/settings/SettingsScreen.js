import { createFormatter, DATE_FORMATS } from '../../catalogue/formatter';
import { useApp, useSettings } from '../../common/AppContext';
import { Card, Section } from '../../common/components/Card';
import { Icon } from '../../common/components/Icon';
import { ChoiceRow, ListRow } from '../../common/components/ListRow';
import { Screen, ScrollBody } from '../../common/components/Screen';
import { Text } from '../../common/components/Text';
import { useRunAction } from '../../common/components/Toast';

const SIZE_UNITS = ['human', 'bytes'];
const CSV_DELIMITERS = [',', ';'];
const EXAMPLE_SIZE_BYTES = 2840312;

/** `describeValue(value)` returns the `{ title, detail }` of each choice. */
function SettingSection({ title, settingKey, values, describeValue }) {
  const { actions } = useApp();
  const settings = useSettings();
  const runAction = useRunAction();
  return (
    <Section title={title}>
      <Card role="radiogroup" aria-label={title}>
        {values.map(value => (
          <ChoiceRow
            key={value}
            isSelected={settings[settingKey] === value}
            onPress={() =>
              runAction(() => actions.updateSettings({ [settingKey]: value }))
            }
            {...describeValue(value)}
          />
        ))}
      </Card>
    </Section>
  );
}

export function SettingsScreen({ navigation }) {
  const { services, strings } = useApp();
  const settings = useSettings();
  const text = strings.settings;
  const createExampleFormatter = patch =>
    createFormatter({ ...settings, ...patch }, services.region);
  // A day above 12 shows which number is the month.
  const exampleDate = new Date(new Date().getFullYear(), 11, 31).getTime();

  return (
    <Screen title={text.title}>
      <ScrollBody>
        <SettingSection
          title={text.dateFormat}
          settingKey="dateFormat"
          values={DATE_FORMATS}
          describeValue={dateFormat => ({
            title: createExampleFormatter({ dateFormat }).formatDate(
              exampleDate,
            ),
          })}
        />
        <SettingSection
          title={text.sizeUnit}
          settingKey="sizeUnit"
          values={SIZE_UNITS}
          describeValue={sizeUnit => ({
            title: text.sizeUnits[sizeUnit],
            detail: createExampleFormatter({ sizeUnit }).formatSize(
              EXAMPLE_SIZE_BYTES,
            ),
          })}
        />
        <SettingSection
          title={text.csvDelimiter}
          settingKey="csvDelimiter"
          values={CSV_DELIMITERS}
          describeValue={delimiter => ({
            title: text.csvDelimiters[delimiter],
            detail: text.formatCsvExample(delimiter, EXAMPLE_SIZE_BYTES),
          })}
        />
        <Section title={text.about}>
          <Card>
            <ListRow
              leading={<Icon name="shield-lock-outline" color="success" />}
              title={strings.common.privacyTitle}
              detail={text.privacyDetail}
            />
            <ListRow
              leading={<Icon name="information-outline" />}
              title={text.version}
              trailing={
                <Text color="secondaryText">{services.appVersion}</Text>
              }
            />
            <ListRow
              leading={<Icon name="license" />}
              title={text.licenses}
              trailing={<Icon name="chevron-right" color="secondaryText" />}
              onPress={() => navigation.navigate('Licenses')}
            />
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
