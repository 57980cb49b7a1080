import { Fragment } from 'react';
import HelpAnswer from '../../components/account/HelpAnswer';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import FeeList from '../../components/common/FeeList';
import Footnote from '../../components/common/Footnote';
import HeroCard from '../../components/common/HeroCard';
import QueryView from '../../components/common/QueryView';
import RowGroup from '../../components/common/RowGroup';
import ScreenLayout from '../../components/common/ScreenLayout';
import SectionHeader from '../../components/common/SectionHeader';
import Skeleton from '../../components/common/Skeleton';
import { HELP_TOPICS } from '../../constants/helpTopics';
import { useProgramSettings } from '../../hooks/useProgramSettings';
import { openDialler, openEmailComposer } from '../../services/externalLinks';
import { formatPhoneNumber } from '../../utils/phoneNumbers';

function ContactCard({ settings: { name, supportPhone, supportEmail } }) {
  return (
    <HeroCard label={name} title={formatPhoneNumber(supportPhone)} description={supportEmail}>
      <ButtonRow>
        <Button
          label="Call us"
          icon="call"
          variant="primaryOnDark"
          isCompact
          onPress={() => openDialler(supportPhone)}
        />
        <Button
          label="Email us"
          icon="mail-outline"
          variant="secondaryOnDark"
          isCompact
          onPress={() => openEmailComposer(supportEmail)}
        />
      </ButtonRow>
    </HeroCard>
  );
}

export default function HelpScreen() {
  const settingsQuery = useProgramSettings();
  const settings = settingsQuery.data;
  const isApplicable = (entry) => !entry.requiresUnlockCodes || settings?.unlockFeeCents !== null;

  return (
    <ScreenLayout title="Help and contact" isRefreshable>
      <QueryView
        query={settingsQuery}
        subject="the contact details"
        skeleton={<Skeleton blockHeights={[180]} rowCount={0} />}
      >
        {() => <ContactCard settings={settings} />}
      </QueryView>
      {HELP_TOPICS.map(({ title, answers }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <RowGroup>
            {answers.filter(isApplicable).map(({ question, answer }) => (
              <HelpAnswer key={question} question={question} answer={answer} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {settings && (
        <>
          <SectionHeader title="Fees" />
          <FeeList settings={settings} />
          <Footnote text={`${settings.name}\n${settings.postalAddress}`} />
        </>
      )}
    </ScreenLayout>
  );
}
