import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';

export default function HelpAnswer({ question, answer }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color={COLORS.inputBorder}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <AppText style={styles.answer}>{answer}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { paddingBottom: SPACING.lg },
});
