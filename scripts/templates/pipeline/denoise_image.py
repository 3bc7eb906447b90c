"""Denoises the color.f32 of the working directory into denoised.f32 with Open Image Denoise 2.

Usage: denoise_image.py LIBRARY_PATH WIDTH HEIGHT THREAD_COUNT
This runs outside Blender and without numpy, because the library must load its own libstdc++ first.
"""
import ctypes
import sys
from pathlib import Path

DEVICE_TYPE_CPU = 1
FORMAT_FLOAT3 = 3

library = ctypes.CDLL(sys.argv[1])
width, height, thread_count = map(int, sys.argv[2:])
library.oidnNewDevice.restype = library.oidnNewFilter.restype = ctypes.c_void_p
device = ctypes.c_void_p(library.oidnNewDevice(DEVICE_TYPE_CPU))
library.oidnSetDeviceInt(device, b"numThreads", thread_count)
library.oidnSetDeviceBool(device, b"setAffinity", False)
library.oidnCommitDevice(device)

denoiser = ctypes.c_void_p(library.oidnNewFilter(device, b"RT"))
ImageBuffer = ctypes.c_float * (width * height * 3)
images = {name: ImageBuffer.from_buffer_copy(Path(name + ".f32").read_bytes()) for name in ("color", "albedo", "normal")}
images["output"] = ImageBuffer()
layout = [ctypes.c_size_t(value) for value in (width, height, 0, 0, 0)]
for name, image in images.items():
    library.oidnSetSharedFilterImage(denoiser, name.encode(), image, FORMAT_FLOAT3, *layout)
library.oidnSetFilterBool(denoiser, b"hdr", True)
library.oidnCommitFilter(denoiser)
library.oidnExecuteFilter(denoiser)
if error_code := library.oidnGetDeviceError(device, None):
    sys.exit(f"oidnGetDeviceError returned {error_code}")
Path("denoised.f32").write_bytes(images["output"])
