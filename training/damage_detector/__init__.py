"""Trains, exports and calibrates the road damage detector."""
