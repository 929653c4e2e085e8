import Check from 'lucide-react-native/icons/check';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTheme } from '../../themes/theme';
import { radii, spacing } from '../../themes/tokens';
import { normalizeText } from '../../utils/text';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import type { Option, OptionValue } from '../inputs/option';
import { SearchField } from '../inputs/SearchField';
import { Typography } from '../text/Typography';

export interface OptionListProps<TValue extends OptionValue> {
  options: readonly Option<TValue>[];
  selectedValues: readonly (TValue | null | undefined)[];
  optionRole: 'radio' | 'checkbox';
  onPress: (value: TValue) => void;
}

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export function OptionList<TValue extends OptionValue>({
  options,
  selectedValues,
  optionRole,
  onPress,
}: OptionListProps<TValue>): JSX.Element {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const normalizedQuery = normalizeText(query.trim());
  const matchingOptions = normalizedQuery
    ? options.filter(({ label, description = '' }) =>
        normalizeText(`${label} ${description}`).includes(normalizedQuery),
      )
    : options;

  return (
    <View style={[styles.container, isSearchable && styles.searchable]}>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField value={query} onChangeText={setQuery} />
        </View>
      )}
      {/* Unlike FlashList, FlatList takes its height from its content. */}
      <FlatList
        data={matchingOptions}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            role={optionRole}
            isSelected={selectedValues.includes(item.value)}
            onPress={() => onPress(item.value)}
          />
        )}
        ListEmptyComponent={
          <Typography
            color="textSecondary"
            align="center"
            style={styles.emptyMessage}
          >
            {t(normalizedQuery ? 'common.noMatches' : 'common.noOptions')}
          </Typography>
        }
      />
    </View>
  );
}

interface OptionRowProps {
  option: Option<OptionValue>;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({
  option,
  role,
  isSelected,
  onPress,
}: OptionRowProps): JSX.Element {
  const { colors } = useTheme();
  const { label, description } = option;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Typography variant={isSelected ? 'bodyStrong' : 'body'}>
          {label}
        </Typography>
        {description ? (
          <Typography variant="caption" color="textSecondary">
            {description}
          </Typography>
        ) : null}
      </View>
      <View
        style={[
          styles.mark,
          styles[role],
          { borderColor: colors.outline },
          isSelected && {
            backgroundColor: colors.accent,
            borderColor: colors.accent,
          },
        ]}
      >
        {isSelected && <Icon icon={Check} size={16} color="onAccent" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  // A fixed height keeps the search field still while the results change.
  searchable: { height: 540 },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  emptyMessage: { paddingVertical: spacing.xxl },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
  },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: radii.chip },
});
