import { useCentreSearch } from '../../hooks/useCentreSearch';
import { useNow } from '../../hooks/useNow';
import CentreCard from './CentreCard';
import CentreListFooter from './CentreListFooter';
import CentreListHeader from './CentreListHeader';
import PostcodeField from './PostcodeField';

/** The centres that offer `service`, as children of a ScreenLayout. `onSelect` gets the centre. */
export default function CentreChooser({ service, onSelect }) {
  const search = useCentreSearch(service);
  const now = useNow();

  return (
    <>
      <PostcodeField postcodeSearch={search.postcodeSearch} />
      <CentreListHeader search={search} />
      {search.centres.map((centre) => (
        <CentreCard key={centre.id} centre={centre} now={now} onPress={() => onSelect(centre)} />
      ))}
      <CentreListFooter search={search} />
    </>
  );
}
