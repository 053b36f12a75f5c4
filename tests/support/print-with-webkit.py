"""Prints HTML to PDF with WebKitGTK, the nearest engine to iOS's: IN.html OUT.pdf PAPER."""
import pathlib
import sys

import gi

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import Gtk, WebKit2

source, target, paper = sys.argv[1:]


def print_when_loaded(view, event):
    if event != WebKit2.LoadEvent.FINISHED:
        return
    page = Gtk.PageSetup()
    page.set_paper_size(Gtk.PaperSize.new(paper))
    for side in ("top", "bottom", "left", "right"):
        getattr(page, f"set_{side}_margin")(0, Gtk.Unit.POINTS)
    settings = Gtk.PrintSettings()
    settings.set_printer("Print to File")
    settings.set(Gtk.PRINT_SETTINGS_OUTPUT_FILE_FORMAT, "pdf")
    settings.set(Gtk.PRINT_SETTINGS_OUTPUT_URI, pathlib.Path(target).resolve().as_uri())
    view.operation = WebKit2.PrintOperation.new(view)
    view.operation.set_page_setup(page)
    view.operation.set_print_settings(settings)
    view.operation.connect("finished", lambda _: Gtk.main_quit())
    view.operation.print_()


view = WebKit2.WebView()
window = Gtk.OffscreenWindow()
window.add(view)
window.show_all()
view.connect("load-changed", print_when_loaded)
view.load_html(pathlib.Path(source).read_text(encoding="utf-8"), None)
Gtk.main()
