<plugins xmlns="urn:org.androidaudioplugin.core"
    xmlns:gui="urn://androidaudioplugin.org/extensions/gui">

    <!-- Host projects store unique-id, so it must never change. -->
    <plugin
        name="Laras Gamelan"
        category="Instrument"
        developer="Laras"
        library="libappmodules.so"
        unique-id="urn:app.laras/gamelan"
        gui:ui-view-factory="app.laras.plugin.PanelViewFactory">
        <extensions>
            <extension uri="urn://androidaudioplugin.org/extensions/gui/v4" />
            <extension uri="urn://androidaudioplugin.org/extensions/midi2/v3" />
            <extension uri="urn://androidaudioplugin.org/extensions/state/v4" />
        </extensions>
    </plugin>
</plugins>
