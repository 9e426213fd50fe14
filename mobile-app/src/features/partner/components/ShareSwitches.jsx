import { useTranslation } from 'react-i18next';
import { ListGroup, SwitchRow } from '../../../shared/components';
import { useUser } from '../../../shared/session';
import { SHARED_PARTS } from '../sharedParts';

/** `onChange` receives only the changed setting. */
export function ShareSwitches({ settings, onChange, isDisabled, ...groupProps }) {
  const { t } = useTranslation();
  const hasCycle = useUser().sexAtBirth === 'female';
  return (
    <ListGroup {...groupProps}>
      {Object.entries(SHARED_PARTS)
        .filter(([name]) => hasCycle || name !== 'shareCycle')
        .map(([name, appearance]) => (
          <SwitchRow
            key={name}
            {...appearance}
            title={t(`partner.sharing.${name}.title`)}
            subtitle={t(`partner.sharing.${name}.description`)}
            value={settings[name]}
            isDisabled={isDisabled}
            onChange={(isShared) => onChange({ [name]: isShared })}
          />
        ))}
    </ListGroup>
  );
}
