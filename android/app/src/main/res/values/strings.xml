<resources>
  <string name="app_name" translatable="false">Sleevecase</string>
</resources>
