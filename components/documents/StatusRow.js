import { DOCUMENT_TYPES } from '../../constants/documentTypes';
import TaggedRow from '../common/TaggedRow';

/** A document type with its status `tag`. Other props go to the TaggedRow. */
export default function StatusRow({ type, tag, subtitle, ...rowProps }) {
  const { label, icon } = DOCUMENT_TYPES[type];

  return (
    <TaggedRow
      title={label}
      subtitle={subtitle}
      icon={icon}
      variant={tag.variant}
      tag={{ label: tag.label, variant: tag.variant }}
      aria-label={[label, tag.label, subtitle].filter(Boolean).join(', ')}
      {...rowProps}
    />
  );
}
