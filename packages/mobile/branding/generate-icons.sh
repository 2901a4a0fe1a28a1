#!/bin/sh
# Renders the bitmap icons of both native projects from mark.svg.
# Requires ImageMagick.
set -eu
cd "$(dirname "$0")"

android_resources=../android/app/src/main/res
ios_assets=../ios/Vaivem/Images.xcassets

# Usage: render_mark SIZE_PIXELS BACKGROUND OUTPUT
render_mark() {
  convert -background "$2" mark.svg -flatten -resize "$1x$1" -depth 8 -strip "$3"
}

# Android 7 only; later versions use the adaptive icon, a vector drawable.
render_mark 48 none "$android_resources/mipmap-mdpi/ic_launcher.png"
render_mark 72 none "$android_resources/mipmap-hdpi/ic_launcher.png"
render_mark 96 none "$android_resources/mipmap-xhdpi/ic_launcher.png"
render_mark 144 none "$android_resources/mipmap-xxhdpi/ic_launcher.png"
render_mark 192 none "$android_resources/mipmap-xxxhdpi/ic_launcher.png"

render_mark 192 none "$ios_assets/LaunchMark.imageset/LaunchMark@2x.png"
render_mark 288 none "$ios_assets/LaunchMark.imageset/LaunchMark@3x.png"

# The App Store rejects an icon that has an alpha channel.
render_mark 1024 '#FFC043' "PNG24:$ios_assets/AppIcon.appiconset/AppIcon.png"
