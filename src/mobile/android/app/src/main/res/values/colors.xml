<resources>
    <color name="accent">#2563eb</color>
    <color name="icon_background">#2563eb</color>
    <color name="launch_background">#1a365d</color>
</resources>
