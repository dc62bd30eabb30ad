import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../components/theme';

interface Props {
  query: string;
  onChange: (query: string) => void;
  style: StyleProp<ViewStyle>;
}

export function SearchField({ query, onChange, style }: Props): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <TextField
        label="Search your library"
        isLabelHidden
        placeholder="Search your library"
        value={query}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Search size={18} color={colors.secondaryText} />
      </View>
      {query !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color={colors.secondaryText}
          onPress={() => onChange('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    paddingHorizontal: MIN_TOUCH_SIZE,
    borderRadius: radii.round,
  },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
