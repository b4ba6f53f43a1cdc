<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tribise stand-in</title>
    <style>
      :root {
        color-scheme: light dark;
        font:
          16px/1.4 system-ui,
          sans-serif;
        background: light-dark(#f8f4e9, #12151c);
      }
      body {
        max-width: 34rem;
        margin: 2rem auto;
        padding: 0 1rem;
      }
      fieldset {
        display: grid;
        gap: 0.6rem;
        margin: 0 0 1rem;
        padding: 1rem;
        border: 1.5px solid;
        border-radius: 10px;
      }
      legend {
        font-weight: 700;
      }
      label {
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 1rem;
      }
      select,
      input,
      button {
        padding: 0.4rem 0.6rem;
        font: inherit;
      }
      output {
        white-space: pre-line;
      }
    </style>
  </head>
  <body>
    <h1>Tribise stand-in</h1>
    <p>Changes hold at once. The app caches, so refresh it to see new weather.</p>
    <form>
      <fieldset>
        <legend>Backend</legend>
        <label
          >Weather
          <select name="weather">
            <option value="changing">Calm, Bise and a front</option>
            <option value="calm">Calm</option>
            <option value="bise">Steady Bise</option>
            <option value="westerly">Steady westerly</option>
            <option value="storm">60 kn storm</option>
            <option value="recorded">The --replay recording</option>
          </select>
        </label>
        <label
          >Replies
          <select name="fault">
            <option value="none">Fine</option>
            <option value="slow">Slow</option>
            <option value="hanging">Never answer</option>
            <option value="offline">Offline</option>
            <option value="failing">Status 500</option>
            <option value="html">HTML with status 200</option>
            <option value="cutOff">Cut-off JSON</option>
            <option value="empty">Empty list</option>
            <option value="wrongTypes">Wrong types</option>
            <option value="oversized">Oversized</option>
          </select>
        </label>
        <label
          >Only for requests containing <input name="faultOn" placeholder="modelId=gfs"
        /></label>
        <label
          >Each lake's first webcam
          <select name="camera">
            <option value="fine">Fine</option>
            <option value="slow">Slow</option>
            <option value="hanging">Never answers</option>
            <option value="broken">Broken (404)</option>
            <option value="notAPicture">Not a picture</option>
            <option value="signed">Signed address</option>
            <option value="cachedForADay">Cached for a day</option>
          </select>
        </label>
      </fieldset>
      <fieldset>
        <legend>Alarms</legend>
        <label
          >Notification permission
          <select name="permission">
            <option value="granted">Granted</option>
            <option value="undetermined">Not asked yet</option>
            <option value="denied">Denied</option>
          </select>
        </label>
        <label>The push token fails <input type="checkbox" name="tokenFails" /></label>
        <label>Bare replies and notifications <input type="checkbox" name="isMinimal" /></label>
        <button type="button" name="run">New model run</button>
        <output name="outcomes"></output>
      </fieldset>
      <fieldset>
        <legend>Pro</legend>
        <label
          >A purchase ends in
          <select name="purchase">
            <option value="success">Success</option>
            <option value="cancelled">Cancelled</option>
            <option value="error">Error</option>
          </select>
        </label>
        <label>The Pro check fails <input type="checkbox" name="proCheckFails" /></label>
        <button type="button" name="lapse">Let Pro lapse</button>
        <small>The app notices when it next comes to the foreground.</small>
      </fieldset>
    </form>
    <script type="module">
      const OUTCOMES = {
        ring: 'rang just now',
        disabled: 'not due, as it is off or paused',
        firedToday: 'not due, as it has already rung today',
        tooEarly: 'not due before 06:00 or the start of its window',
        noMatchToday: 'not due, as none of today’s remaining hours matches',
      };
      const [form] = document.forms;

      async function call(method, path, changes) {
        const reply = await fetch(`/controls/${path}`, {
          method,
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(changes),
        });
        const { controls, alarms } = await reply.json();
        for (const field of form.querySelectorAll('select, input')) {
          field[field.type === 'checkbox' ? 'checked' : 'value'] = controls[field.name];
        }
        form.outcomes.value =
          alarms
            .map(
              ({ body, outcome }) => `${body.lakeId}, ${body.minWindKn} kn: ${OUTCOMES[outcome]}`,
            )
            .join('\n') || 'No alarm is registered. Save one in the app.';
      }

      form.addEventListener('submit', (event) => event.preventDefault());
      form.addEventListener('change', ({ target: { name, type, checked, value } }) =>
        call('PATCH', 'state', { [name]: type === 'checkbox' ? checked : value }),
      );
      form.run.addEventListener('click', () => call('POST', 'model-run'));
      form.lapse.addEventListener('click', () =>
        call('PATCH', 'state', { proLapsedAt: Date.now() }),
      );
      addEventListener('focus', () => call('GET', 'state'));
      call('GET', 'state');
    </script>
  </body>
</html>
