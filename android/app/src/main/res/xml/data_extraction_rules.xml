<!-- From Android 12, allowBackup="false" no longer stops a device-to-device transfer,
     which would clone the sync queue onto a second phone. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="database" path="." />
        <exclude domain="external" path="." />
        <exclude domain="file" path="." />
        <exclude domain="root" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
