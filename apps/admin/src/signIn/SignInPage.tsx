import { Alert, Button, Card, CssBaseline, Stack, TextField, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import {
  AUTH_CODE_LENGTH,
  AUTH_CODE_LIFETIME_MINUTES,
  authCodeSchema,
  usernameSchema,
} from '@traccia/domain/accounts';
import { useState, type ReactElement, type SubmitEvent } from 'react';
import { useLogin } from 'react-admin';
import { sendRequest } from '../api/sendRequest';
import { Brand } from '../layout/Brand';

export function SignInPage(): ReactElement {
  const login = useLogin();
  const [username, setUsername] = useState('');
  const [code, setCode] = useState('');
  const codeRequest = useMutation({
    mutationFn: () => sendRequest('POST', '/auth/request', { username }),
  });
  const verification = useMutation({ mutationFn: () => login({ username, code }) });

  const isCodeSent = codeRequest.isSuccess;
  const error = verification.error ?? codeRequest.error;
  const { success: isComplete } = isCodeSent
    ? authCodeSchema.safeParse(code)
    : usernameSchema.safeParse(username);

  function handleSubmit(event: SubmitEvent): void {
    event.preventDefault();
    (isCodeSent ? verification : codeRequest).mutate();
  }

  function resetForm(): void {
    setCode('');
    codeRequest.reset();
    verification.reset();
  }

  return (
    <Stack
      component="main"
      minHeight="100vh"
      alignItems="center"
      justifyContent="center"
      gap={3}
      p={2}
    >
      <CssBaseline enableColorScheme />
      <Brand />
      <Card component="form" onSubmit={handleSubmit} sx={{ width: '100%', maxWidth: 400, p: 3 }}>
        <Stack gap={2}>
          <Typography variant="h1">{isCodeSent ? 'Check your email' : 'Sign in'}</Typography>
          <Typography color="text.secondary">
            {isCodeSent
              ? `We sent a code to the address of ${username}. It works once, for ${AUTH_CODE_LIFETIME_MINUTES} minutes.`
              : 'Use your Traccia account. We will email you a code.'}
          </Typography>
          {isCodeSent ? (
            <TextField
              key="code"
              label="Code"
              size="medium"
              autoFocus
              autoComplete="one-time-code"
              slotProps={{ htmlInput: { inputMode: 'numeric' } }}
              value={code}
              onChange={({ target }) =>
                setCode(target.value.replace(/\D/g, '').slice(0, AUTH_CODE_LENGTH))
              }
            />
          ) : (
            <TextField
              key="username"
              label="Username"
              size="medium"
              autoFocus
              autoComplete="username"
              helperText="Your username, not your email address"
              value={username}
              onChange={({ target }) => setUsername(target.value)}
            />
          )}
          {error && <Alert severity="error">{error.message}</Alert>}
          <Button
            type="submit"
            variant="contained"
            size="large"
            disabled={!isComplete}
            loading={codeRequest.isPending || verification.isPending}
          >
            {isCodeSent ? 'Sign in' : 'Send code'}
          </Button>
          {isCodeSent && <Button onClick={resetForm}>Start again</Button>}
        </Stack>
      </Card>
    </Stack>
  );
}
