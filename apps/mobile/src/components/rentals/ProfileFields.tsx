import {
  ageGroupSchema,
  disciplineSchema,
  listPackageItems,
  MAX_PROFILE_NAME_LENGTH,
  skillLevelSchema,
  terrainSchema,
} from '@traccia/domain/rentals';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProfileForm } from '../../hooks/rentals/useProfileForm';
import { useProfileSuggestion } from '../../hooks/rentals/useProfileSuggestion';
import {
  CardGroup,
  Chip,
  Notice,
  RadioRow,
  Row,
  SectionLabel,
  SegmentedControl,
  TextField,
} from '../ui';
import { BodyFields } from './BodyFields';
import { getItemName } from './rentalText';
import { toggleItem } from './toggleItem';

export function ProfileFields({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { field: name } = useController({ control, name: 'name' });
  const { field: discipline } = useController({ control, name: 'discipline' });
  const { field: ageGroup } = useController({
    control,
    name: 'ageGroup',
    rules: { deps: ['height', 'weight'] },
  });
  const { field: level } = useController({ control, name: 'level' });
  const { field: terrain } = useController({ control, name: 'terrain' });
  const { field: ownedItems } = useController({ control, name: 'ownedItems' });
  const suggestion = useProfileSuggestion();
  const suggestedTerrain = suggestion?.terrain ?? terrain.value;
  const isSuggestionApplied =
    suggestion?.level === level.value && suggestedTerrain === terrain.value;

  return (
    <>
      <SegmentedControl
        label={t('rentals.form.discipline')}
        options={disciplineSchema.options.map((value) => ({
          value,
          label: t(`rentals.discipline.${value}`),
        }))}
        value={discipline.value}
        onChange={discipline.onChange}
      />
      <SegmentedControl
        label={t('rentals.form.ageGroup')}
        options={ageGroupSchema.options.map((value) => ({
          value,
          label: t(`rentals.ageGroup.${value}`),
        }))}
        value={ageGroup.value}
        onChange={ageGroup.onChange}
      />
      <TextField
        label={t('rentals.form.name')}
        value={name.value}
        onChangeText={name.onChange}
        maxLength={MAX_PROFILE_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BodyFields form={form} />

      <SectionLabel title={t('rentals.form.level')} />
      {suggestion && ageGroup.value === 'adult' && (
        <Notice
          tone="primary"
          icon={isSuggestionApplied ? 'checkmark-circle' : 'analytics'}
          message={t('rentals.form.suggestion', {
            count: suggestion.runCount,
            suggestion: [
              t(`rentals.level.${suggestion.level}`),
              suggestion.terrain && t(`rentals.terrain.${suggestion.terrain}`),
            ]
              .filter(Boolean)
              .join(', ')
              .toLowerCase(),
          })}
          action={
            isSuggestionApplied
              ? undefined
              : {
                  label: t('rentals.form.applySuggestion'),
                  onPress: () => {
                    level.onChange(suggestion.level);
                    terrain.onChange(suggestedTerrain);
                  },
                }
          }
        />
      )}
      <CardGroup>
        {skillLevelSchema.options.map((value) => (
          <RadioRow
            key={value}
            title={t(`rentals.level.${value}`)}
            subtitle={t(`rentals.form.levelHints.${value}`)}
            isSelected={value === level.value}
            onPress={() => level.onChange(value)}
          />
        ))}
      </CardGroup>

      <SectionLabel title={t('rentals.form.terrain')} />
      <CardGroup>
        {terrainSchema.options.map((value) => (
          <RadioRow
            key={value}
            title={t(`rentals.terrain.${value}`)}
            subtitle={t(`rentals.form.terrainHints.${value}`)}
            isSelected={value === terrain.value}
            onPress={() => terrain.onChange(value)}
          />
        ))}
      </CardGroup>

      <SectionLabel title={t('rentals.form.owned')} />
      <Row isWrapping>
        {listPackageItems({ discipline: discipline.value, terrain: terrain.value }).map((item) => {
          const isOwned = ownedItems.value.includes(item);
          return (
            <Chip
              key={item}
              label={getItemName(t, item, discipline.value)}
              icon={isOwned ? 'checkmark' : undefined}
              isSelected={isOwned}
              onPress={() => ownedItems.onChange(toggleItem(ownedItems.value, item))}
            />
          );
        })}
      </Row>
    </>
  );
}
