import { formatDate } from '../../utils/dates';
import { formatVehicleName } from '../../utils/text';
import DetailRow from '../common/DetailRow';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import Tag from '../common/Tag';
import VisitRow from '../program/VisitRow';

const DEVICE_STATUS_TAGS = {
  none: { label: 'Not installed', variant: 'warning', icon: 'alert-circle' },
  pending: { label: 'Ready to install', variant: 'info', icon: 'time' },
  active: { label: 'Active', variant: 'success', icon: 'shield-checkmark' },
  removed: { label: 'Removed', variant: 'neutral', icon: 'remove-circle' },
};

export default function VehicleCard({ vehicle, canBook }) {
  const { plate, vin, device } = vehicle;

  return (
    <RowGroup>
      <ListRow
        accessible
        icon="car-sport-outline"
        title={formatVehicleName(vehicle)}
        subtitle={`Plate ${plate}`}
      />
      <DetailRow label="VIN" value={vin} />
      <DetailRow label="Device">
        <Tag {...DEVICE_STATUS_TAGS[device?.status ?? 'none']} />
      </DetailRow>
      {device && <DetailRow label="Serial number" value={device.serial} />}
      {device?.installedAt && (
        <DetailRow label="Installed on" value={formatDate(device.installedAt)} />
      )}
      {device?.removedAt && <DetailRow label="Removed on" value={formatDate(device.removedAt)} />}
      {canBook && !device?.installedAt && <VisitRow service="installation" />}
    </RowGroup>
  );
}
