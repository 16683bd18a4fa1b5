import { StyleSheet, View } from 'react-native';
import { spacing } from '../../global/theme.js';
import { Button } from '../ui/Button.js';
import { selectLayout } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';

function listQuestions({ regions }) {
  const outfitRegion = regions.find(({ kind }) => kind === 'outfit');
  return [
    'Which sessions are live?',
    "What's on today?",
    `Where is ${outfitRegion?.name ?? 'the stage'}?`,
  ];
}

export function SuggestedQuestions({ disabled, onSelect }) {
  const layout = useWorldSelector(selectLayout);
  return (
    <View style={styles.questions}>
      {listQuestions(layout).map((question) => (
        <Button
          key={question}
          pill
          variant="tint"
          label={question}
          disabled={disabled}
          onPress={() => onSelect(question)}
          style={styles.question}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  questions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  question: { maxWidth: '100%' },
});
