import { useState } from 'react';
import { View } from 'react-native';
import { useProgramSettings } from '../../hooks/useProgramSettings';
import { openDialler } from '../../services/externalLinks';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import QueryView from '../common/QueryView';
import Sheet from '../common/Sheet';
import Skeleton from '../common/Skeleton';
import TextButton from '../common/TextButton';

export default function SignInHelp() {
  const [isOpen, setIsOpen] = useState(false);
  const settingsQuery = useProgramSettings();

  return (
    <>
      <TextButton label="Can't sign in?" onPress={() => setIsOpen(true)} />
      <Sheet title="Can't sign in?" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View>
          <ListRow
            icon="mail-unread-outline"
            title="No email yet?"
            subtitle="It can take a minute. Check your spam folder, and use the newest code."
          />
          <ListRow
            icon="person-outline"
            title="Lost access to your email?"
            subtitle="Call us. Once we know it's you, we can change the address on your account."
          />
        </View>
        <QueryView
          query={settingsQuery}
          subject="the support number"
          skeleton={<Skeleton blockHeights={[54]} rowCount={0} />}
        >
          {({ supportPhone }) => (
            <Button
              label={`Call ${formatPhoneNumber(supportPhone)}`}
              icon="call"
              onPress={() => openDialler(supportPhone)}
            />
          )}
        </QueryView>
      </Sheet>
    </>
  );
}
