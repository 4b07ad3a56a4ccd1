import { useDispatch, useSelector } from 'react-redux';

import Row from '../../../components/Row';
import { exportRecord } from '../../../data/account/exportThunks';
import { selectOffline } from '../../../data/connection/connectionSlice';
import { useSaving } from '../../../data/requests/useSaving';

const FORMATS = [
  ['csv', 'table', 'Export matches (CSV)', 'Opens in a spreadsheet'],
  ['json', 'code-json', 'Export everything (JSON)', 'All that is held about you'],
];

const ExportRows = () => {
  const dispatch = useDispatch();
  const offline = useSelector(selectOffline);
  const { save, saving } = useSaving({ failure: "Couldn't export — try again" });
  return FORMATS.map(([format, icon, title, subtitle]) => (
    <Row
      key={format}
      icon={icon}
      title={title}
      subtitle={offline ? 'Needs a connection' : subtitle}
      end="download"
      busy={saving === format}
      disabled={offline}
      onPress={() => save(() => dispatch(exportRecord(format)).unwrap(), format)}
    />
  ));
};

export default ExportRows;
