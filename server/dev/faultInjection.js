const SLOW_DELAY_MS = 7000;

const PROBLEMS = {
  401: { title: 'Unauthorized', status: 401, code: 'UNAUTHORIZED' },
  422: { title: 'Unprocessable Entity', status: 422, code: 'VALIDATION_FAILED', errors: {} },
  500: { title: 'Internal Server Error', status: 500, code: 'INTERNAL_ERROR' },
};

export const FAULT_MODES = ['none', 'slow', 'offline', ...Object.keys(PROBLEMS)];

/** `injectFault` is the middleware. `handleFaultRequest` serves `GET` and `PUT {mode}`. */
export function createFaultInjection() {
  let mode = 'none';

  function setFaultMode(nextMode) {
    mode = nextMode;
  }

  function injectFault(request, response, next) {
    if (mode === 'none') next();
    else if (mode === 'slow') setTimeout(next, SLOW_DELAY_MS).unref();
    else if (mode === 'offline') request.socket.destroy();
    else {
      const problem = { ...PROBLEMS[mode], detail: `fault mode=${mode} is on` };
      response.status(problem.status).type('application/problem+json').json(problem);
    }
  }

  function handleFaultRequest(request, response) {
    if (request.method === 'PUT') {
      if (FAULT_MODES.includes(request.body?.mode)) setFaultMode(request.body.mode);
      else response.status(422);
    }
    response.json({ mode, modes: FAULT_MODES });
  }

  return { injectFault, setFaultMode, handleFaultRequest };
}
