import RowGroup from '../common/RowGroup';
import DocumentRow from './DocumentRow';

export default function DocumentRows({ documents }) {
  return (
    <RowGroup>
      {documents.map((record) => (
        <DocumentRow key={record.id} record={record} />
      ))}
    </RowGroup>
  );
}
