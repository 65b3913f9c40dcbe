<resources>
  <color name="accent">#c22e15</color>
  <color name="icon_background">#c22e15</color>
  <color name="surface">#f7f7f4</color>
</resources>
