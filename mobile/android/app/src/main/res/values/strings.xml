<resources>
    <string name="app_name">Turnout</string>
    <string name="status_channel">Duty status</string>
    <string name="status_starting">Starting…</string>
    <string name="status_location_paused">Your location is not shared until you open Turnout.</string>
</resources>
