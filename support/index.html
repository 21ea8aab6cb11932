<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="description" content="Set up Owlturn with opentrack, tune it and fix problems." />
    <title>Owlturn guide and support</title>
    <link rel="icon" href="owl-mark.png" />
    <link rel="stylesheet" href="style.css" />
    <link rel="stylesheet" href="components.css" />
    <script type="module" src="presets.js"></script>
  </head>
  <body>
    <header>
      <p class="brand">
        <img src="owl-mark.png" alt="" width="44" height="44" /><strong>Owlturn</strong>
      </p>
      <h1>Guide and support</h1>
      <p>
        Your iPhone follows your head, opentrack passes it on, and the game’s view turns with you.
      </p>
    </header>

    <nav aria-label="Contents">
      <a href="#setup">Setup</a>
      <a href="#firewall">Firewall</a>
      <a href="#games">Games</a>
      <a href="#presets">Presets</a>
      <a href="#phone">Phone</a>
      <a href="#tuning">Tuning</a>
      <a href="#troubleshooting">Troubleshooting</a>
      <a href="#privacy">Privacy</a>
    </nav>

    <main>
      <section id="setup">
        <h2>Set up opentrack</h2>
        <p>
          You do this once. Your phone and your Windows PC must be on the same network; the PC can
          use a cable.
        </p>
        <ol class="steps">
          <li class="card">
            <h3>Install opentrack</h3>
            <p>
              opentrack is a free program that hands head movement to games. Get its Windows
              installer from the Releases page of <code>opentrack/opentrack</code> on GitHub.
            </p>
          </li>
          <li class="card">
            <h3>Add the Owlturn profile</h3>
            <p>
              Download the profile on your PC. In opentrack, choose <strong>Profile</strong>, then
              <strong>Open configuration directory</strong>. Move the file there, and select it in
              the profile list.
            </p>
            <a class="button" href="owlturn.ini" download>Download owlturn.ini</a>
            <details>
              <summary>Or set it up by hand</summary>
              <dl class="rows">
                <div>
                  <dt>Input</dt>
                  <dd>UDP over network, port 4242</dd>
                </div>
                <div>
                  <dt>Output</dt>
                  <dd>freetrack 2.0 Enhanced</dd>
                </div>
                <div>
                  <dt>Filter</dt>
                  <dd>The blank entry. Owlturn already filters, and a second filter adds lag.</dd>
                </div>
                <div>
                  <dt>Options, Shortcuts</dt>
                  <dd>Clear “Center at startup”.</dd>
                </div>
              </dl>
              <p>
                Without the profile, opentrack makes leaning 2.5 times stronger. Lower Lean gain in
                Owlturn if that is too much.
              </p>
            </details>
          </li>
          <li class="card">
            <h3>Start opentrack</h3>
            <p>
              Press <strong>Start</strong>. If Windows asks, allow opentrack through the
              <a href="#firewall">firewall</a>.
            </p>
          </li>
          <li class="card">
            <h3>Connect your phone</h3>
            <p>
              On the PC, open Command Prompt and type <code>ipconfig</code>. Enter the
              <strong>IPv4 Address</strong> of your Wi-Fi or Ethernet adapter on Owlturn’s
              <strong>Connection</strong> tab.
            </p>
            <p>
              Tap <strong>Test</strong> and allow local network access. opentrack never replies, so
              Test only proves that the phone can send. Then tap <strong>Send a sweep</strong>: if
              the octopus in opentrack moves, you are connected. Tap <strong>Save</strong>.
            </p>
          </li>
          <li class="card">
            <h3>Look around</h3>
            <p>
              On <strong>Tracking</strong>, tap <strong>Start</strong>, sit back and look at your
              screen until the countdown ends. To set a new straight ahead, tap
              <strong>Recenter</strong> or double tap the Tracking screen.
            </p>
          </li>
        </ol>
      </section>

      <section id="firewall">
        <h2>The Windows firewall</h2>
        <p>When the firewall blocks opentrack, the phone keeps sending and shows no error.</p>
        <div class="card">
          <ol>
            <li>
              Open <strong>Windows Security</strong>, then
              <strong>Firewall &amp; network protection</strong>. Note which network is active:
              private or public.
            </li>
            <li>
              Choose <strong>Allow an app through firewall</strong>, then
              <strong>Change settings</strong>.
            </li>
            <li>
              Check <strong>opentrack</strong> and its <strong>Private</strong> box. If it is not
              listed, add it with <strong>Allow another app</strong>.
            </li>
            <li>
              If your home network is marked public, make it private in <strong>Settings</strong>,
              under <strong>Network &amp; internet</strong>.
            </li>
          </ol>
          <p>
            With another firewall, allow incoming UDP on port 4242. Your router needs no changes.
          </p>
        </div>
      </section>

      <section id="games">
        <h2>Games</h2>
        <p>
          opentrack serves games that support TrackIR or FreeTrack, such as these. Start opentrack
          before the game, and turn on head tracking or TrackIR in the game’s options if it has that
          switch.
        </p>
        <div class="card">
          <dl class="rows">
            <div>
              <dt>Combat flight</dt>
              <dd>DCS World, IL-2 Sturmovik, Falcon BMS</dd>
            </div>
            <div>
              <dt>Civil flight</dt>
              <dd>Microsoft Flight Simulator, X-Plane</dd>
            </div>
            <div>
              <dt>Space</dt>
              <dd>Elite Dangerous, Star Citizen</dd>
            </div>
            <div>
              <dt>Racing</dt>
              <dd>Assetto Corsa, iRacing</dd>
            </div>
            <div>
              <dt>Trucks</dt>
              <dd>Euro Truck Simulator 2, American Truck Simulator</dd>
            </div>
          </dl>
        </div>
      </section>

      <section id="presets">
        <h2>Recommended presets</h2>
        <p>
          Starting points that need only the free controls. Keep one per game on the
          <strong>Presets</strong> tab, and adjust it on <strong>Tuning</strong>.
        </p>
        <div id="preset-list" class="card-grid">
          <p>If no presets appear here, turn on JavaScript and reload the page.</p>
        </div>
        <template id="preset-template">
          <article class="card">
            <div>
              <h3></h3>
              <p></p>
            </div>
            <dl class="tiles">
              <div>
                <dt>Aim gain</dt>
                <dd data-param="gainMin">×</dd>
              </div>
              <div>
                <dt>Glance gain</dt>
                <dd data-param="gainMax">×</dd>
              </div>
              <div>
                <dt>Lean gain</dt>
                <dd data-param="translationGain">×</dd>
              </div>
              <div>
                <dt>Response</dt>
                <dd data-param="responseMs">&nbsp;ms</dd>
              </div>
              <div>
                <dt>Smoothing</dt>
                <dd data-param="smoothing"></dd>
              </div>
              <div>
                <dt>Dead zone</dt>
                <dd data-param="deadZoneDeg">°</dd>
              </div>
            </dl>
          </article>
        </template>
      </section>

      <section id="phone">
        <h2>Your phone</h2>
        <div class="card">
          <h3>Which iPhones work</h3>
          <p>
            Any iPhone with Face ID, from the iPhone X on, with iOS 16.4 or later. The second and
            third generation iPhone SE can track a face too, without a depth camera. The iPhone 8
            and earlier cannot.
          </p>
        </div>
        <div class="card">
          <h3>Where to put it</h3>
          <svg
            class="figure"
            viewBox="0 0 320 170"
            role="img"
            aria-label="The phone stands under the monitor, tilted up toward a face at arm’s length."
          >
            <path d="M72 98 250 8V104Z" fill="var(--accent)" opacity="0.13" />
            <path d="M4 136H170M26 88V136" stroke="var(--muted)" />
            <rect
              x="20"
              y="4"
              width="12"
              height="84"
              rx="4"
              fill="var(--inset)"
              stroke="var(--muted)"
            />
            <path d="M68 96 79 131" stroke="var(--accent)" stroke-width="7" />
            <path
              d="M236 136C236 92 316 92 316 136M246 52 239 64 247 67A28 31 0 1 0 246 52Z"
              fill="var(--inset)"
              stroke="var(--subdued)"
            />
            <circle cx="258" cy="49" r="2.5" fill="var(--subdued)" />
            <path d="M76 152V162M76 157H102M240 152V162M240 157H214" stroke="var(--muted)" />
            <text x="158" y="162">Arm’s length</text>
          </svg>
          <ul>
            <li>
              Prop it just under or on top of your monitor, upright or on its side, with the front
              camera pointing at your face.
            </li>
            <li>
              Use a steady stand. A phone that shakes with your wheel or stick shakes the view.
            </li>
            <li>
              Keep microphones and cap brims out of the way, and bright windows out of the
              background.
            </li>
            <li>
              For long sessions, plug it in, take the case off and tap the moon on Tracking to dim
              the screen.
            </li>
            <li>Recenter whenever you move the phone.</li>
          </ul>
        </div>
      </section>

      <section id="tuning">
        <h2>Tuning</h2>
        <p>
          Gain is how far the view turns for each degree that your head turns. Owlturn raises it as
          you turn faster, so you can aim finely and still check behind you. Set Aim gain and Glance
          gain first; changes apply as you play.
        </p>
        <div class="card">
          <svg
            class="figure"
            viewBox="0 0 320 170"
            role="img"
            aria-label="Gain is low in the slow Aim zone, rises through Blend and is high in the fast Glance zone."
          >
            <rect x="100" width="110" height="140" fill="var(--inset)" />
            <path d="M1 140H319" stroke="var(--card-border)" />
            <path
              d="M2 116H100C137 116 173 42 210 42H318"
              stroke="var(--accent)"
              stroke-width="3"
            />
            <text x="50" y="20">Aim</text>
            <text x="155" y="20">Blend</text>
            <text x="265" y="20">Glance</text>
            <text x="50" y="104">Low gain</text>
            <text x="265" y="64">High gain</text>
            <text x="50" y="162">Slow turn</text>
            <text x="265" y="162">Fast turn</text>
          </svg>
        </div>
        <div class="card">
          <dl class="rows">
            <div>
              <dt>Aim gain</dt>
              <dd>The gain for slow movement. Lower it for a steadier aim.</dd>
            </div>
            <div>
              <dt>Glance gain</dt>
              <dd>The gain for fast turns. Raise it to see further around.</dd>
            </div>
            <div>
              <dt>Aim below <span class="badge">Pro</span></dt>
              <dd>
                The speed where the Aim zone ends. Raise it if following a target speeds the view
                up.
              </dd>
            </div>
            <div>
              <dt>Glance above <span class="badge">Pro</span></dt>
              <dd>The speed where the Glance zone begins. Lower it if glances fall short.</dd>
            </div>
            <div>
              <dt>Curve shape <span class="badge">Pro</span></dt>
              <dd>Whether gain rises evenly through the Blend zone, or eases in and out.</dd>
            </div>
            <div>
              <dt>Response</dt>
              <dd>
                How far ahead Owlturn predicts. More feels quicker; too much overshoots when you
                stop.
              </dd>
            </div>
            <div>
              <dt>Lean gain</dt>
              <dd>How far the view moves when you lean or sit up.</dd>
            </div>
            <div>
              <dt>Invert axes</dt>
              <dd>Reverses any direction that your game has backward.</dd>
            </div>
            <div>
              <dt>Smoothing</dt>
              <dd>Calms the view while your head is still, and eases off as you turn.</dd>
            </div>
            <div>
              <dt>Dead zone</dt>
              <dd>Ignores small movements around the center. Try Smoothing first.</dd>
            </div>
            <div>
              <dt>Glitch size <span class="badge">Pro</span></dt>
              <dd>
                Under Stability. A sudden jump larger than this is treated as a camera glitch.
              </dd>
            </div>
            <div>
              <dt>Glitch length <span class="badge">Pro</span></dt>
              <dd>How long such a jump is ignored before it counts as real movement.</dd>
            </div>
            <div>
              <dt>Assist strength</dt>
              <dd>
                How firmly a straight head brings back a straight view. At zero, the view can end up
                off center after a glance.
              </dd>
            </div>
            <div>
              <dt>Assist window</dt>
              <dd>Within this angle, the center slowly follows changes in your posture.</dd>
            </div>
            <div>
              <dt>Eye focus <span class="badge">Pro</span></dt>
              <dd>Lowers the gain while your eyes look straight ahead, with no button to press.</dd>
            </div>
            <div>
              <dt>Focused gain <span class="badge">Pro</span></dt>
              <dd>How much of the gain remains while your eyes are focused.</dd>
            </div>
          </dl>
        </div>
      </section>

      <section id="troubleshooting">
        <h2>Troubleshooting</h2>
        <details>
          <summary>The phone is sending, but the octopus does not move</summary>
          <ul>
            <li>
              Check that opentrack is started, with “UDP over network” as its input and the same
              port as on Connection.
            </li>
            <li>Run <code>ipconfig</code> again. A PC’s address can change after a restart.</li>
            <li>Allow opentrack through the <a href="#firewall">firewall</a>.</li>
            <li>Leave any guest Wi-Fi, and turn off any VPN on the phone and the PC.</li>
          </ul>
        </details>
        <details>
          <summary>The octopus moves, but the game does not</summary>
          <p>
            Set opentrack’s output to “freetrack 2.0 Enhanced”, restart the game while opentrack is
            running, and turn on head tracking in the game’s options.
          </p>
        </details>
        <details>
          <summary>Owlturn says that it cannot send</summary>
          <p>
            In the iPhone’s Settings, open Privacy &amp; Security, then Local Network, and turn on
            Owlturn. Check Wi-Fi and the PC’s address too. Owlturn keeps trying by itself.
          </p>
        </details>
        <details>
          <summary>Owlturn cannot find my face, or loses it</summary>
          <p>
            Allow the camera in Settings, and check the phone’s <a href="#phone">placement</a>. If
            it loses you in large turns, raise Glance gain so that your head turns less.
          </p>
        </details>
        <details>
          <summary>The view is off center</summary>
          <p>
            Look at your screen and recenter on the phone. Avoid opentrack’s own Center key: it
            shifts the view, but Owlturn still works around the old center.
          </p>
        </details>
        <details>
          <summary>The view lags or stutters</summary>
          <p>
            Set opentrack’s filter to the blank entry, and use 5 GHz Wi-Fi close to the router. On a
            busy network, try a lower send rate on Connection. A hot phone slows its camera, so let
            it cool.
          </p>
        </details>
        <details>
          <summary>I cannot look behind me</summary>
          <p>
            Turn quickly: a slow turn stays at Aim gain. For more reach, raise Glance gain, or
            extend yaw under Mapping in opentrack.
          </p>
        </details>
        <details>
          <summary>The view comes back fast after a glance</summary>
          <p>
            Recenter assist raises the gain on the way back, so that your head and the view reach
            the center together. Tracking shows “Returning to center” meanwhile.
          </p>
        </details>
        <details>
          <summary>The view tilts too much, or moves the wrong way</summary>
          <p>
            Gain applies to head tilt too; soften roll under Mapping in opentrack. To reverse a
            direction, use Invert axes on Tuning.
          </p>
        </details>
        <details>
          <summary>Tracking stops when I switch apps</summary>
          <p>
            The iPhone turns the camera off for apps in the background. Return to Owlturn and tap
            Start.
          </p>
        </details>
        <details>
          <summary>I bought Pro, but it is locked</summary>
          <p>
            Tap any lock on Tuning and restore your purchase, with the Apple Account that bought it.
            You are not charged again.
          </p>
        </details>
      </section>

      <section id="privacy">
        <h2>Privacy</h2>
        <p>
          <strong>Owlturn collects no data.</strong> It has no accounts, analytics, advertising or
          servers.
        </p>
        <div class="card">
          <dl class="rows">
            <div>
              <dt>Face data</dt>
              <dd>
                While you are tracking, Apple’s ARKit analyzes the front camera’s picture on your
                iPhone. Owlturn reads only your head’s position and rotation, where your eyes look
                and whether they blink, and uses them only to move your game’s view. It never reads,
                saves or sends a picture, depth map or model of your face, and it cannot identify
                you. Face data is never shared with us or with any third party.
              </dd>
            </div>
            <div>
              <dt>Sent to your PC</dt>
              <dd>
                Six numbers that describe the view’s position and rotation go, unencrypted, to the
                address that you enter and nowhere else. Eye readings are not sent.
              </dd>
            </div>
            <div>
              <dt>Kept on your iPhone</dt>
              <dd>
                Your PC’s address, your presets, whether you finished setup, your Pro purchase, and
                your last center: one head position and eye direction, replaced each time you
                recenter. All other face data is discarded as you track. Deleting the app deletes
                all of this.
              </dd>
            </div>
            <div>
              <dt>Purchases</dt>
              <dd>
                Apple handles the price, payment and restoring of Pro. Owlturn never sees your name
                or payment details.
              </dd>
            </div>
            <div>
              <dt>Your choices</dt>
              <dd>
                The camera turns off when you tap Stop or leave the app. You can withdraw camera and
                local network access in Settings at any time.
              </dd>
            </div>
            <div>
              <dt>This page</dt>
              <dd>It sets no cookies and loads nothing from other sites.</dd>
            </div>
          </dl>
        </div>
      </section>
    </main>
  </body>
</html>
