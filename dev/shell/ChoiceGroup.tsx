import { AppText } from '@/components/ui/AppText';
import { colors } from '@/theme';
import { Pressable, StyleSheet, View } from 'react-native';

interface ChoiceGroupProps<Option extends string> {
  title: string;
  options: readonly Option[];
  selected?: Option;
  onSelect: (option: Option) => void;
}

export function ChoiceGroup<Option extends string>(props: ChoiceGroupProps<Option>) {
  const { title, options, selected, onSelect } = props;
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <AppText variant="strong">{title}</AppText>
      <View style={styles.options}>
        {options.map((option) => (
          <Pressable
            key={option}
            role="button"
            aria-selected={option === selected}
            onPress={() => onSelect(option)}
            style={[styles.option, option === selected && styles.selectedOption]}
          >
            <AppText variant="micro" color={option === selected ? 'inverse' : 'secondary'}>
              {option}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  option: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.panelBorder,
  },
  selectedOption: { backgroundColor: colors.primary },
});
