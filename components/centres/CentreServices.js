import { SERVICE_LABELS } from '../../constants/services';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';

const SERVICE_ROWS = {
  installation: { icon: 'construct-outline', subtitle: 'Have a device fitted to your vehicle' },
  repair: { icon: 'build-outline', subtitle: 'Have a fault checked and fixed' },
  removal: { icon: 'exit-outline', subtitle: 'Have the device taken out' },
};

export default function CentreServices({ services }) {
  return (
    <>
      <SectionHeader title="Services" />
      <RowGroup>
        {services.map((service) => (
          <ListRow key={service} title={SERVICE_LABELS[service]} {...SERVICE_ROWS[service]} />
        ))}
      </RowGroup>
    </>
  );
}
