import { useTranslation } from 'react-i18next';
import {
  PASSWORD_MAX,
  PASSWORD_MIN,
  USERNAME_MAX,
  passwordProblem,
  usernameProblem,
} from '../../../protocol/accounts.js';
import { useRule } from '../../hooks/useRule.js';
import { TextField, VERBATIM } from '../ui/TextField.jsx';

export function UsernameField(field) {
  const { t } = useTranslation('account');
  return (
    <TextField
      name="username"
      label={t('username')}
      rules={useRule(usernameProblem, { max: USERNAME_MAX })}
      autoComplete="username"
      enterKeyHint="next"
      submitBehavior="submit"
      {...VERBATIM}
      {...field}
    />
  );
}

export function CurrentPasswordField(field) {
  const { t } = useTranslation('account');
  return (
    <TextField
      secret
      name="password"
      label={t('password')}
      rules={{ required: t('signIn.passwordMissing') }}
      autoComplete="current-password"
      enterKeyHint="go"
      {...field}
    />
  );
}

export function NewPasswordField(field) {
  const { t } = useTranslation('account');
  return (
    <TextField
      secret
      name="password"
      label={t('password')}
      hint={t('invite.passwordHint', { min: PASSWORD_MIN })}
      rules={useRule(passwordProblem, { min: PASSWORD_MIN, max: PASSWORD_MAX })}
      autoComplete="new-password"
      enterKeyHint="go"
      {...field}
    />
  );
}
