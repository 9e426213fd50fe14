import { ListRow } from '../../../shared/components';

export function MarkerNameRow({ marker: { name, fullName }, ...rowProps }) {
  return (
    <ListRow title={name} subtitle={fullName !== name && fullName} label={name} {...rowProps} />
  );
}
