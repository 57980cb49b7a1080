import { openWebPage } from '../../services/externalLinks';
import { COLORS } from '../../styles/tokens';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

function PolicyLink({ title, icon, url }) {
  return (
    <ListRow
      role="link"
      icon={icon}
      variant="neutral"
      title={title}
      trailing={<Icon name="open-outline" size={18} color={COLORS.inputBorder} />}
      onPress={() => openWebPage(url)}
    />
  );
}

export default function PolicyLinks({ settings }) {
  return (
    <RowGroup>
      <PolicyLink title="Program terms" icon="reader-outline" url={settings.termsUrl} />
      <PolicyLink
        title="Privacy policy"
        icon="shield-checkmark-outline"
        url={settings.privacyUrl}
      />
    </RowGroup>
  );
}
